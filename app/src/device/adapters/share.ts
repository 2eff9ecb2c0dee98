import Share from 'react-native-share';

export async function sharePdf(uri: string, title: string) {
  await Share.open({
    url: uri,
    type: 'application/pdf',
    title,
    subject: title,
    failOnCancel: false,
  });
}

export async function shareText(text: string) {
  await Share.open({ message: text, failOnCancel: false });
}
