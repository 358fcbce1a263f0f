import sharp from 'sharp';

/** A JPEG of a guard card on a desk. The same `number` gives the same bytes. */
export function licensePhoto(number = 'G1234567') {
  const card = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="680"
      font-family="sans-serif" font-size="30">
    <rect width="1000" height="680" fill="#6b5a48"/>
    <rect x="60" y="60" width="880" height="560" rx="28" fill="#f4f1e8"/>
    <rect x="60" y="100" width="880" height="90" fill="#1d3a6b"/>
    <text x="100" y="158" font-size="36" fill="#fff">SECURITY GUARD REGISTRATION</text>
    <rect x="100" y="240" width="240" height="320" fill="#c9d2de"/>
    <circle cx="220" cy="360" r="62" fill="#7b8798"/>
    <path d="M115 560a105 120 0 0 1 210 0z" fill="#7b8798"/>
    <text x="390" y="290" font-size="44" font-weight="bold">SPECIMEN</text>
    <text x="390" y="380">No. ${number}</text>
    <text x="390" y="440">Expires 12/31/2030</text>
  </svg>`;
  return sharp(Buffer.from(card)).jpeg().toBuffer();
}

/** The same as Playwright's `setFiles` and `setInputFiles` take it. */
export async function licenseFile(number?) {
  return { buffer: await licensePhoto(number), mimeType: 'image/jpeg', name: 'license.jpg' };
}

/** Submits a credential through the API. `photo` is the file's bytes, or null for no file. */
export async function submitLicense(member, { photo = undefined, ...overrides } = {}) {
  const fields = {
    authority: 'California BSIS',
    expiresAt: '2030-12-31',
    jurisdiction: 'US-CA',
    number: 'G1234567',
    type: 'unarmed',
    ...overrides,
  };
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  if (photo !== null) {
    const bytes = photo ?? (await licensePhoto(fields.number));
    form.append('document', new Blob([bytes], { type: 'image/jpeg' }), 'license.jpg');
  }
  return member.post('/credentials', form);
}
