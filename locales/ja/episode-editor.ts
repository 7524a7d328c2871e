import type en from '@/locales/en/episode-editor';
import type { Translation } from '@/types/translation';

export default {
  statusLabels: {
    compressing: '圧縮中 · {{percent}}',
    uploading: 'アップロード中 · {{percent}}',
    paused: '一時停止中 · {{percent}}',
    incomplete: 'アップロード未完了',
    processing: '処理中',
    failed: '失敗',
    ready: '公開できます',
    scheduled: '{{time}}に公開',
    published: '公開中',
    private: '非公開',
    hidden: '審査中',
    removed: '公開停止',
  },
  statusSummaries: {
    compressing: '第{{number}}話を圧縮中 · {{percent}}',
    uploading: '第{{number}}話をアップロード中 · {{percent}}',
    paused: '第{{number}}話は一時停止中 · {{percent}}',
    incomplete: '第{{number}}話はアップロード未完了',
    processing: '第{{number}}話を処理中',
    failed: '第{{number}}話の投稿に失敗',
    ready: '第{{number}}話を公開できます',
    scheduled: '第{{number}}話は{{time}}に公開',
    published: '第{{number}}話は公開中',
    private: '第{{number}}話は非公開',
    hidden: '第{{number}}話は審査中',
    removed: '第{{number}}話は公開停止',
  },
} satisfies Translation<typeof en>;
