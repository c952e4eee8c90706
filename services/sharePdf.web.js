const addresses = [];

export async function sharePdf(name, bytes) {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
  addresses.push(href);
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export async function forgetSharedPdfs() {
  addresses.splice(0).forEach((href) => URL.revokeObjectURL(href));
}
