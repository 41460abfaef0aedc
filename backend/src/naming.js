/** Converts a column or setting name such as `route_id` or `PUBLIC_URL` to camel case. */
export function toCamelCase(name) {
  return name.toLowerCase().replace(/_(.)/g, (_match, letter) => letter.toUpperCase());
}
