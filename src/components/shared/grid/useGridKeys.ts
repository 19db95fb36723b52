import type { GridKeys } from './gridShapes';

/** A phone moves a keyboard's focus itself, and Android clicks only a view that is a tab stop. */
export function useGridKeys(_first: number): GridKeys {
  return {};
}
