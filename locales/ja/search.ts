import type en from '@/locales/en/search';
import type { Translation } from '@/types/translation';

export default {
  placeholder: '作品やクリエイターを検索',
  types: { series: 'シリーズ', creators: 'クリエイター', productions: 'プロダクション' },
  noMatches: '見つかりませんでした',
  noMatchesMessage: '「{{query}}」に一致する結果はありません。別のキーワードをお試しください。',
  recent: '最近の検索',
  clearRecent: 'クリア',
  lists: {
    trending: {
      title: '今週の人気作品',
      emptyMessage: '今週いいねを集めたシリーズがここに表示されます。',
    },
    new: { title: '新着作品', emptyMessage: 'シリーズが公開されると、ここに表示されます。' },
  },
  noSeries: 'シリーズはまだありません',
  emptyTagMessage: 'このタグの作品はまだ公開されていません。',
  continueWatching: '第{{number}}話の続き · 残り{{time}}',
} satisfies Translation<typeof en>;
