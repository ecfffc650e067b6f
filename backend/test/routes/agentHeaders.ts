import { sendAgentCode, signInAgent } from '../../src/modules/admin/agentSessionService';
import { AGENT_EMAIL } from './sampleRequests';

/** Returns the session cookie and the CSRF credentials of `AGENT_EMAIL`. */
export async function createAgentHeaders({ app, dependencies, sentMails }) {
  await sendAgentCode(AGENT_EMAIL, dependencies);
  const [code] = sentMails.at(-1).text.match(/\d{6}/);
  const sessionToken = await signInAgent({ email: AGENT_EMAIL, code }, dependencies);
  const { cookies, body } = await app.inject('/admin/sign-in');
  return {
    cookie: `agent_session=${sessionToken}; ${cookies[0].name}=${cookies[0].value}`,
    'csrf-token': body.match(/name="_csrf" value="(.+?)"/)[1],
  };
}
