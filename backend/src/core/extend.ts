/**
 * `{ ...base, ...more }`, for hot paths. On Node 20 a literal that starts with a spread and then gains fields is
 * several times slower to make, and has a layout of its own that slows all code that reads it.
 */
export const extend = <Base extends object, More extends object>(base: Base, more: More) =>
  Object.assign({}, base, more) as Omit<Base, keyof More> & More;
