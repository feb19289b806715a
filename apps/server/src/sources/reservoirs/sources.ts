import type { Context } from '../../context';
import type { Intake } from '../../ports';
import type { Source } from '../source';

export function reservoirSources(_context: Context, _intake: Intake): Source[] {
  return [];
}
