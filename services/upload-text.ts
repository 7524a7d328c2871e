import ceil from 'lodash/ceil';
import floor from 'lodash/floor';
import { BYTES_PER_MEGABYTE, VIDEO_LIMITS } from '@/constants/media-limits';
import { i18n } from '@/locales';
import type { Upload } from '@/store/upload-store';
import type { Episode, FailureReason } from '@/types/api';
import { describeError, getErrorCode } from './api-error';
import { formatDuration, formatTimecode } from './format';
import { VideoFileError } from './upload-files';

function formatMegabytes(sizeBytes: number): string {
  return ceil(sizeBytes / BYTES_PER_MEGABYTE, 1).toFixed(1);
}

/** "1:08 · 1080 × 1920", without the values that are unknown. */
export function describeVideo({
  durationSec,
  width,
  height,
}: Pick<Episode, 'durationSec' | 'width' | 'height'>): string {
  const parts = [
    durationSec && formatTimecode(Math.round(durationSec)),
    width && `${width} × ${height}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** "24.3 of 38.0 MB · about 12 s left". */
export function describeTransfer({ offsetBytes, sizeBytes, bytesPerSec }: Upload): string {
  const sizes = i18n.t('episodeEditor.upload.sizes', {
    sent: formatMegabytes(offsetBytes),
    total: formatMegabytes(sizeBytes),
  });
  if (!bytesPerSec || offsetBytes === sizeBytes) return sizes;
  const duration = formatDuration(Math.ceil((sizeBytes - offsetBytes) / bytesPerSec));
  return `${sizes} · ${i18n.t('episodeEditor.upload.timeLeft', { duration })}`;
}

/** Why an upload has ended early, in the creator's words. */
export function describeUploadError(error: unknown): string {
  if (error instanceof VideoFileError) return i18n.t('episodeEditor.upload.fileUnreadable');
  if (getErrorCode(error) === 'not_found') return i18n.t('episodeEditor.upload.accessLost');
  return i18n.t('episodeEditor.upload.stopped', { reason: describeError(error) });
}

/** A measured value is rounded away from its limit, so that the two never read the same. */
export function describeFailureReason(reason: FailureReason): string {
  switch (reason.code) {
    case 'duration_too_short':
      return i18n.t('episodeEditor.failures.duration_too_short', {
        ...VIDEO_LIMITS,
        seconds: floor(reason.durationSec, 1).toFixed(1),
      });
    case 'duration_too_long':
      return i18n.t('episodeEditor.failures.duration_too_long', {
        ...VIDEO_LIMITS,
        timecode: formatTimecode(Math.ceil(floor(reason.durationSec, 1))),
      });
    case 'file_too_large':
      return i18n.t('episodeEditor.failures.file_too_large', {
        ...VIDEO_LIMITS,
        megabytes: formatMegabytes(reason.sizeBytes),
      });
    case 'invalid_orientation':
      return i18n.t('episodeEditor.failures.invalid_orientation', {
        width: reason.width,
        height: reason.height,
      });
    default:
      return i18n.t(`episodeEditor.failures.${reason.code}`);
  }
}
