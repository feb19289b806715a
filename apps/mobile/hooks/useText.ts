import type { Catalog, Translate } from '@lanka/core/locales/catalog';
import { useLanguage } from './useLanguage';

/** A catalog's `t` in the chosen language. */
export function useText<Key extends string>(catalog: Catalog<Key>): Translate<Key> {
  return catalog(useLanguage());
}
