/** Links in content may open only a web page, never the dialer or another app. */
export function isWebUrl(url: string | null | undefined): url is string {
  return /^https?:\/\//i.test(url ?? '');
}
