import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { TEST_LOGINS, TEST_PASSWORD } from '../logins';
import { PAGES } from '../preview/pages';
import { tapAlert } from './device/alerts';
import { handset, setConditions } from './handset';
import { CONDITIONS, type Conditions } from './handsetState';

/** What lies outside the app: test logins, the phone's permissions and its alert tray. */
export function SidePanel(): ReactElement {
  const { conditions, alerts, dialled } = useStore(handset);
  return (
    <aside className="side-panel" lang="en">
      <p>
        Each tab is a phone of its own. Open another{' '}
        <a href={PAGES.buyer} target="_blank">
          Kwian
        </a>{' '}
        or{' '}
        <a href={PAGES.coop} target="_blank">
          Kwian Co-op
        </a>
        .
      </p>

      <h2>Test logins</h2>
      {Object.values(TEST_LOGINS).map(({ email, who }) => (
        <p key={email}>
          {who}
          <br />
          <code>{email}</code>
        </p>
      ))}
      <p>
        All with <code>{TEST_PASSWORD}</code>
      </p>

      <h2>This phone</h2>
      {Object.entries(CONDITIONS).map(([name, choices]) => (
        <label key={name}>
          {name}
          <select
            value={conditions[name as keyof Conditions]}
            onChange={({ target }) => setConditions({ [name]: target.value })}
          >
            {choices.map(choice => (
              <option key={choice}>{choice}</option>
            ))}
          </select>
        </label>
      ))}
      {dialled.length > 0 && <p>Dialled {dialled.at(-1)}</p>}

      {alerts.length > 0 && <h2>Alert tray</h2>}
      {alerts.toReversed().map(({ id, title, body }) => (
        <button key={id} onClick={() => tapAlert(id)}>
          <strong>{title}</strong>
          <br />
          {body}
        </button>
      ))}
    </aside>
  );
}
