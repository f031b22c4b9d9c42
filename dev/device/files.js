/** @type {import('../../src/types/device').Files} */
export const files = {
  pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    return new Promise(resolve => {
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const [file] = input.files;
        resolve({
          name: file.name,
          size: file.size,
          readText: () => file.text(),
        });
      });
      input.click();
    });
  },

  async shareJsonFile(fileName, text) {
    const anchor = document.createElement('a');
    anchor.download = fileName;
    anchor.href = URL.createObjectURL(
      new Blob([text], { type: 'application/json' }),
    );
    anchor.click();
  },

  shareText: text => navigator.clipboard.writeText(text),
};
