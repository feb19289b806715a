import type { Context } from '../../context';
import type { Intake } from '../../ports';
import type { Source } from '../source';

export function noticeSources(_context: Context, _intake: Intake): Source[] {
  return [];
}
