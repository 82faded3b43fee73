export const readBlob = (
  blob: Blob,
  method: 'readAsText' | 'readAsDataURL',
): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = (): void => resolve(reader.result as string);
    reader.onerror = (): void => reject(new Error('Could not read a download'));
    reader[method](blob);
  });
