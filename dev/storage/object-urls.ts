import type { FakeDisk } from '../../test/fakes/fake-disk';

/** Returns a URL that the browser can load. A missing file loads as an empty one. */
export type GetObjectUrl = (uri: string) => string;

export function createObjectUrlCache(disk: FakeDisk): GetObjectUrl {
  const urlsByUri = new Map<string, string>();

  disk.addChangeListener((uri) => {
    const staleUrl = urlsByUri.get(uri);
    if (staleUrl) URL.revokeObjectURL(staleUrl);
    urlsByUri.delete(uri);
  });

  return (uri) => {
    const url =
      urlsByUri.get(uri) ?? URL.createObjectURL(new Blob([disk.readFile(uri)?.slice() ?? '']));
    urlsByUri.set(uri, url);
    return url;
  };
}
