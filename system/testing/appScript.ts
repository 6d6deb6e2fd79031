/** The JavaScript of the browser app that a server hands out. */
export async function appScriptAt(url: string): Promise<string> {
  const page = await (await fetch(url)).text();
  const path = /<script[^>]* src="([^"]+)"/.exec(page)?.[1];
  if (!path) throw new Error(`${url} serves no app`);
  return (await fetch(new URL(path, url))).text();
}
