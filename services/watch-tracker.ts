import { randomUUID } from 'expo-crypto';
import { useSessionStore } from '@/store/session-store';
import type { WatchEvent } from '@/types/api';
import { saveDraftWatchEvent, submitWatchEvent } from './watch-event-queue';

const MIN_VIEW_SEC = 3;
const COMPLETION_RATIO = 0.9;
const SEGMENTS_PER_SEC = 10;
/** A longer step between two time updates is an update from before a seek, not playback. */
const MAX_PLAYBACK_STEP_SEC = 2;

/** Measures the visits to one feed page, and queues one watch event for each. */
export class WatchTracker {
  private eventId = randomUUID();
  /** A set, so that a loop or a replayed scene counts once. */
  private readonly playedSegments = new Set<number>();
  private positionSec = 0;
  private hasLooped = false;
  private hasSubmittedEvent = false;

  constructor(
    private readonly episodeId: string,
    private readonly durationSec: number,
  ) {}

  recordPlayback(startSec: number, endSec: number): void {
    this.positionSec = endSec;
    if (endSec - startSec > MAX_PLAYBACK_STEP_SEC) return;
    const endIndex = Math.round(endSec * SEGMENTS_PER_SEC);
    for (let index = Math.round(startSec * SEGMENTS_PER_SEC); index < endIndex; index += 1) {
      this.playedSegments.add(index);
    }
  }

  recordSeek(positionSec: number): void {
    this.positionSec = positionSec;
  }

  recordLoop(): void {
    this.hasLooped = true;
  }

  /** The system can terminate a backgrounded app, so the visit so far is saved. */
  suspendVisit(): void {
    const event = this.createEvent();
    if (event && this.isView(event)) saveDraftWatchEvent(event);
  }

  /** The server lowers the tag weights for a short visit, which only a swipe away justifies. */
  endVisit(cause: 'swipe' | 'navigation'): void {
    const event = this.createEvent();
    const canBeSkip = cause === 'swipe' && !this.hasSubmittedEvent;
    if (event && (this.isView(event) || canBeSkip)) {
      submitWatchEvent(event);
      this.hasSubmittedEvent = true;
      this.eventId = randomUUID();
    }
    this.playedSegments.clear();
    this.hasLooped = false;
  }

  /** The shortest episodes are complete before MIN_VIEW_SEC. */
  private isView({ watchedSec }: WatchEvent): boolean {
    return watchedSec >= Math.min(MIN_VIEW_SEC, this.durationSec * COMPLETION_RATIO);
  }

  private createEvent(): Required<WatchEvent> | null {
    if (this.playedSegments.size === 0 || !useSessionStore.getState().token) return null;
    return {
      id: this.eventId,
      episodeId: this.episodeId,
      watchedSec: this.playedSegments.size / SEGMENTS_PER_SEC,
      // The viewer has reached the end, so a repeat is not something to resume.
      positionSec: this.hasLooped ? this.durationSec : this.positionSec,
      at: new Date().toISOString(),
    };
  }
}
