export const tokenOf = (link: string) => /token=([\w-]+)/.exec(link)![1]!;
