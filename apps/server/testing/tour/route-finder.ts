/** Turns a request into the name of the route that serves it. Names are like `GET /users/:id`. */
export function routeFinder(names: string[]): (method: string | undefined, url: string) => string | undefined {
  const wildcardsIn = (name: string): number => name.split(/[:*]/).length;
  const patterns = names
    .toSorted((a, b) => wildcardsIn(a) - wildcardsIn(b))
    .map((name) => ({ name, pattern: new RegExp(`^${name.replace(/:\w+/g, "[^/?]+").replace("*", ".*")}(\\?|$)`) }));
  return (method, url) => patterns.find(({ pattern }) => pattern.test(`${method ?? "GET"} ${url}`))?.name;
}
