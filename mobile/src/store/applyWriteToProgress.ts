import type { Snapshot } from '@plotling/core/contracts/snapshot';
import type { Write } from './writes';

// SCAFFOLD: runs before the write's XP is applied to `draft`.
export function applyWriteToProgress(_draft: Snapshot, _write: Write): void {}
