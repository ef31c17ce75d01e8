import type { Language } from '@rootling/domain';

interface SignInMailText {
  subject: string;
  linkIntroduction: string;
  codeIntroduction: string;
  footer: string;
}

export const SIGN_IN_MAIL_TEXTS: Record<Language, SignInMailText> = {
  en: {
    subject: 'Sign in to Rootling',
    linkIntroduction: 'Open this link to sign in to Rootling:',
    codeIntroduction: 'Or type this code in the app:',
    footer: 'The link and the code work once, for 15 minutes. If you did not ask for them, you can ignore this email.',
  },
  es: {
    subject: 'Inicia sesión en Rootling',
    linkIntroduction: 'Abre este enlace para iniciar sesión en Rootling:',
    codeIntroduction: 'O escribe este código en la app:',
    footer:
      'El enlace y el código sirven una sola vez y caducan en 15 minutos. Si no los has pedido, puedes ignorar este correo.',
  },
  fr: {
    subject: 'Connectez-vous à Rootling',
    linkIntroduction: 'Ouvrez ce lien pour vous connecter à Rootling :',
    codeIntroduction: 'Ou saisissez ce code dans l’application :',
    footer:
      'Le lien et le code sont à usage unique et valables 15 minutes. Si vous ne les avez pas demandés, ignorez cet e-mail.',
  },
  de: {
    subject: 'Bei Rootling anmelden',
    linkIntroduction: 'Öffne diesen Link, um dich bei Rootling anzumelden:',
    codeIntroduction: 'Oder gib diesen Code in der App ein:',
    footer:
      'Link und Code gelten einmalig für 15 Minuten. Wenn du sie nicht angefordert hast, kannst du diese E-Mail ignorieren.',
  },
  it: {
    subject: 'Accedi a Rootling',
    linkIntroduction: 'Apri questo link per accedere a Rootling:',
    codeIntroduction: 'Oppure inserisci questo codice nell’app:',
    footer:
      'Il link e il codice si possono usare una sola volta, entro 15 minuti. Se non li hai richiesti, ignora questa email.',
  },
  pt: {
    subject: 'Entre no Rootling',
    linkIntroduction: 'Abra este link para entrar no Rootling:',
    codeIntroduction: 'Ou digite este código no app:',
    footer:
      'O link e o código funcionam uma única vez e valem por 15 minutos. Se você não os pediu, ignore este e-mail.',
  },
  ru: {
    subject: 'Вход в Rootling',
    linkIntroduction: 'Откройте эту ссылку, чтобы войти в Rootling:',
    codeIntroduction: 'Или введите этот код в приложении:',
    footer:
      'Ссылка и код одноразовые и действуют 15 минут. Если вы их не запрашивали, просто проигнорируйте это письмо.',
  },
  ja: {
    subject: 'Rootling にログイン',
    linkIntroduction: 'こちらのリンクから Rootling にログインできます。',
    codeIntroduction: 'または、アプリで次のコードを入力してください。',
    footer: 'リンクとコードは15分間、1回のみ有効です。お心当たりがない場合は、このメールを無視してください。',
  },
  ko: {
    subject: 'Rootling 로그인',
    linkIntroduction: '아래 링크를 열어 Rootling에 로그인하세요.',
    codeIntroduction: '또는 앱에 이 코드를 입력하세요.',
    footer: '링크와 코드는 15분 동안 한 번만 사용할 수 있어요. 요청한 적이 없다면 이 메일을 무시해 주세요.',
  },
  'zh-Hans': {
    subject: '登录 Rootling',
    linkIntroduction: '打开此链接即可登录 Rootling：',
    codeIntroduction: '或在应用中输入此验证码：',
    footer: '链接和验证码 15 分钟内有效，且只能使用一次。如果不是你本人操作，请忽略此邮件。',
  },
  'zh-Hant': {
    subject: '登入 Rootling',
    linkIntroduction: '開啟此連結即可登入 Rootling：',
    codeIntroduction: '或在 App 中輸入此驗證碼：',
    footer: '連結和驗證碼 15 分鐘內有效，且只能使用一次。如果不是你本人操作，請忽略這封郵件。',
  },
  vi: {
    subject: 'Đăng nhập Rootling',
    linkIntroduction: 'Mở liên kết này để đăng nhập Rootling:',
    codeIntroduction: 'Hoặc nhập mã này trong ứng dụng:',
    footer: 'Liên kết và mã chỉ dùng được một lần, trong vòng 15 phút. Nếu bạn không yêu cầu, hãy bỏ qua email này.',
  },
  id: {
    subject: 'Masuk ke Rootling',
    linkIntroduction: 'Buka tautan ini untuk masuk ke Rootling:',
    codeIntroduction: 'Atau ketik kode ini di aplikasi:',
    footer:
      'Tautan dan kode ini hanya bisa dipakai sekali dan berlaku 15 menit. Jika kamu tidak memintanya, abaikan email ini.',
  },
};
