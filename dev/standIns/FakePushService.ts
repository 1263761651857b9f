import type { Warning } from '../../src/domain/warning';
import type { Unsubscribe } from '../../src/services/common';
import type { PushService } from '../../src/services/push';

/** A PushService with no server, which delivers whatever it is told to. */
export class FakePushService implements PushService {
  private readonly handlers = new Set<(message: unknown) => void>();
  private isRegistered = false;

  async register(): Promise<string | null> {
    this.isRegistered = true;
    return 'fake-push-token';
  }

  onMessage(handler: (message: unknown) => void): Unsubscribe {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  emit(message: unknown): void {
    if (this.isRegistered) {
      this.handlers.forEach((handler) => handler(message));
    }
  }
}

/** The message in which the server sends `warnings` and `cancelledIds`. */
export function createUpdateMessage(
  warnings: readonly Warning[],
  cancelledIds: readonly string[] = [],
): unknown {
  return {
    type: 'update',
    groups: warnings.map(({ text, ...warning }) => ({
      text,
      warnings: [warning],
    })),
    cancelledIds,
  };
}
