export function useUploadService(): void {}
