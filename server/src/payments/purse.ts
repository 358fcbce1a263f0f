/** Hands out a fixed sum: each call gets what it asks for, or whatever is left. */
export function purseOf(cents: number): (wanted: number) => number {
  let left = cents;
  return (wanted) => {
    const given = Math.min(wanted, left);
    left -= given;
    return given;
  };
}
