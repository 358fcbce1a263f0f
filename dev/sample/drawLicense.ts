import type { CredentialFields } from '@cordon/contract/credentials/calls';

import { licenseNames } from '@cordon/contract/credentials/licenses';
import sharp from 'sharp';

export function drawLicense(
  name: string,
  { authority, expiresAt, number, type }: CredentialFields,
): Promise<Buffer> {
  const lines = [name, licenseNames[type], `No. ${number}`, `Expires ${expiresAt}`];
  const card = `
    <svg xmlns="http://www.w3.org/2000/svg" width="640" height="400" font-family="sans-serif">
      <rect width="640" height="400" fill="#f3efe4"/>
      <rect width="640" height="84" fill="#1f3a5f"/>
      <text x="32" y="53" font-size="28" fill="white">${authority}</text>
      <rect x="32" y="116" width="160" height="200" rx="8" fill="#c9d2dc"/>
      <circle cx="112" cy="190" r="40" fill="#8593a3"/>
      <path d="M48 316a64 72 0 0 1 128 0z" fill="#8593a3"/>
      ${lines.map((line, row) => `<text x="224" y="${150 + row * 50}" font-size="26">${line}</text>`).join('')}
      <text x="32" y="368" font-size="20" fill="#a33">SPECIMEN. Not a real document.</text>
    </svg>`;
  return sharp(Buffer.from(card)).jpeg().toBuffer();
}
