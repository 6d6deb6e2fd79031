declare const document: {
  createElement(tag: 'a'): { href: string; download: string; click(): void };
};

export async function shareCsv(filename: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = `${filename}.csv`;
  link.click();
}
