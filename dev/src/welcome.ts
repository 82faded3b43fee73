import { TEST_LOGINS, TEST_PASSWORD } from './logins';
import { PAGES } from './preview/pages';

export function welcomeText(previewOrigin: string, apiUrl: string): string {
  const logins = Object.values(TEST_LOGINS).map(
    ({ email, who }) => `  ${email.padEnd(22)}${who}`,
  );
  return `
Kwian        ${previewOrigin}${PAGES.buyer}
Kwian Co-op  ${previewOrigin}${PAGES.coop}
API          ${apiUrl}

Test logins, all with the password ${TEST_PASSWORD}
${logins.join('\n')}

Each browser tab is a phone of its own. Mail is printed here.
Ctrl-C stops everything. Delete dev/.data to start afresh.
`;
}
