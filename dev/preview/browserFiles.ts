import type { DocumentPicker, FileSystem, FileUpload } from '@/dependencies/storage';

const CACHE_NAME = 'files';

export async function writeFile(path: string, contents: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(path, new Response(contents));
}

async function findFile(path: string): Promise<Blob | undefined> {
  const response = await caches.match(path);
  return response?.blob();
}

async function readFile(path: string): Promise<Blob> {
  const contents = await findFile(path);
  if (!contents) {
    throw new Error(`No file at path ${path}`);
  }
  return contents;
}

async function uploadFile({
  path,
  url,
  headers,
  onProgress,
  signal,
}: FileUpload): Promise<{ statusCode: number }> {
  const contents = await readFile(path);
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    // A browser sets Content-Length itself.
    request.setRequestHeader('Content-Type', new Headers(headers).get('Content-Type') ?? '');
    request.upload.onprogress = event => onProgress(event.loaded / event.total);
    request.onload = () => resolve({ statusCode: request.status });
    request.onerror = request.onabort = event =>
      reject(new Error(`The upload ended with event ${event.type}`));
    signal.addEventListener('abort', () => request.abort());
    request.send(contents);
  });
}

export const fileSystem: FileSystem = {
  getDocumentPath: fileName => `/documents/${fileName}`,
  getFileUri: async path => URL.createObjectURL(await readFile(path)),
  getFileSize: async path => (await findFile(path))?.size ?? null,
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  async deleteFile(path) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(path);
  },
  uploadFile,
};

export const documentPicker: DocumentPicker = {
  async pickResume() {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: '.pdf,.docx',
    });
    await new Promise(resolve => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    if (!file) {
      return null;
    }
    const path = `/picked/${crypto.randomUUID()}`;
    await writeFile(path, file);
    return { path, name: file.name, contentType: file.type || null };
  },
};
