export function createMemoryMailer() {
  const mails = [];
  return {
    mails,
    async sendMail(mail) {
      mails.push(mail);
    },
    getLatestCode: (email) => mails.findLast((mail) => mail.to === email)?.text.match(/\d{6}/)[0],
  };
}
