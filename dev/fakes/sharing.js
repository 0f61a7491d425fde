function downloadFile(fileName, content) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'text/markdown' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Replaces the share sheet with a download, and passes each shared item to `onShare`. */
export function createFakeSharing(onShare) {
  return {
    async shareText(text) {
      onShare({ text });
      downloadFile('Shared list.md', text);
    },
    async shareFile({ fileName, content }) {
      onShare({ fileName, content });
      downloadFile(fileName, content);
    },
  };
}
