import type {Session, SessionEvent} from '../domain/session';
import {isSessionActive} from '../domain/session';
import type {ReplyChunk} from '../storage/replyChunk';
import {REPLIES_PER_CHUNK} from '../storage/replyChunk';

/** Divides `REPLIES_PER_CHUNK`, so a chunk is saved at the moment it fills. */
const REPLIES_PER_SAVE = 10;

interface Recording {
  session: Session;
  chunk: ReplyChunk;
  replyCount: number;
  hasUnsavedEvents: boolean;
}

/** Collects the latest session's replies and gaps, and decides when to save. */
export class SessionRecorder {
  private recording: Recording | null = null;

  /** `saveSession` must not keep `chunk`, which changes after the call. */
  constructor(
    private readonly saveSession: (session: Session, chunk: ReplyChunk) => void,
  ) {}

  handleEvent(event: SessionEvent): void {
    const recording = this.selectRecording(event);
    if (recording === null) {
      return;
    }
    recording.session = event.session;
    recording.hasUnsavedEvents = true;
    if (event.type === 'stateChanged') {
      this.saveRecording();
    } else if (event.type === 'gapEnded') {
      recording.chunk.entries.push(event.gap);
    } else if (event.type === 'probeCompleted') {
      recording.chunk.entries.push(event.reply);
      recording.replyCount++;
      if (recording.replyCount % REPLIES_PER_SAVE === 0) {
        this.saveRecording();
      }
      if (recording.replyCount % REPLIES_PER_CHUNK === 0) {
        recording.chunk = {index: recording.chunk.index + 1, entries: []};
      }
    }
  }

  /** Saves the events since the last save, if there are any. */
  saveRecording(): void {
    if (this.recording?.hasUnsavedEvents) {
      this.recording.hasUnsavedEvents = false;
      this.saveSession(this.recording.session, this.recording.chunk);
    }
  }

  isRecording(sessionId: string): boolean {
    return this.recording?.session.id === sessionId;
  }

  /** Null for a finished session, whose late event could undo its deletion. */
  private selectRecording({type, session}: SessionEvent): Recording | null {
    if (this.recording?.session.id === session.id) {
      return isSessionActive(this.recording.session) ? this.recording : null;
    }
    if (type !== 'stateChanged') {
      return null;
    }
    this.recording = {
      session,
      chunk: {index: 0, entries: []},
      replyCount: 0,
      hasUnsavedEvents: false,
    };
    return this.recording;
  }
}
