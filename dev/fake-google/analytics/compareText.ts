/** Orders strings by UTF-16 code unit. */
export function compareText(first: string, second: string): number {
  return first > second ? 1 : -Number(first !== second);
}
