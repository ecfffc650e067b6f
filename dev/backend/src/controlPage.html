<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Plotling dev controls</title>
    <style>
      body {
        max-width: 60rem;
        margin: auto;
        padding: 1rem;
        background: #f7f3e8;
        color: #22271d;
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      main {
        display: grid;
        grid-template-columns: repeat(auto-fit, minmax(17rem, 1fr));
        gap: 1rem;
      }
      h1,
      h2 {
        margin: 0 0 0.5rem;
        font-family: Georgia, serif;
      }
      section,
      form {
        display: grid;
        gap: 0.5rem;
        align-content: start;
        padding: 1rem;
        border: 1px solid #e2dcca;
        border-radius: 16px;
        background: #fffdf7;
      }
      input,
      select,
      button {
        box-sizing: border-box;
        width: 100%;
        padding: 0.6rem;
        border: 1px solid #e2dcca;
        border-radius: 12px;
        background: white;
        font: inherit;
      }
      button {
        background: #e7edd8;
        color: #35592e;
        font-weight: 600;
        cursor: pointer;
      }
      button:first-of-type {
        background: #35592e;
        color: white;
      }
      pre {
        margin: 0;
        font: inherit;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
    </style>
  </head>
  <body>
    <h1>Plotling dev controls</h1>
    <p>Server time: <b id="now"></b></p>
    <main>
      <section>
        <h2>Sign-in codes</h2>
        <pre id="codes"></pre>
      </section>
      <section>
        <h2>Demo accounts</h2>
        <pre id="accounts"></pre>
        <span>agent@plotling.test: the <a href="/admin">support inbox</a></span>
      </section>
      <section>
        <h2>Last response</h2>
        <pre id="response" aria-live="polite">None yet.</pre>
      </section>
      <form>
        <h2>Clock</h2>
        <label>Date and time <input name="now" type="datetime-local" required /></label>
        <button value="setClock">Set the clock</button>
        <button value="resetClock" formnovalidate>Use the system clock</button>
      </form>
      <form>
        <h2>Forecast and alerts</h2>
        <label>Daily minimum, °C <input name="minima" value="8 1 6 9 11 12 12 13 12 12" /></label>
        <label>Daily rain, mm <input name="rain" value="0 0 0 0 0 0 0 0 0 0" /></label>
        <button value="setForecast">Set the forecast</button>
        <button value="failForecast">Make the forecast fail</button>
        <button value="resetForecast">Use seasonal weather</button>
        <button value="runAlerts">Run the alert job</button>
      </form>
      <form>
        <h2>Account</h2>
        <label>Email <input name="email" type="email" required /></label>
        <label
          >Tier
          <select name="tier">
            <option>free</option>
            <option>grower</option>
            <option>cultivator</option>
          </select></label
        >
        <button value="setTier">Set the tier</button>
        <button value="listPushes">List pushes</button>
      </form>
      <form>
        <h2>Billing</h2>
        <label
          >Purchase outcome
          <select name="outcome">
            <option>success</option>
            <option>pending</option>
            <option>cancelled</option>
            <option>failed</option>
            <option>unavailable</option>
          </select></label
        >
        <button value="setBilling">Set the outcome</button>
      </form>
    </main>
    <script type="module">
      const parseNumbers = (text) =>
        text.match(/-?\d+([.,]\d+)?/g)?.map((number) => Number(number.replace(',', '.')));

      const REQUEST_BY_ACTION = {
        setClock: ({ now }) => ['PUT', '/dev/clock', { now: new Date(now) }],
        resetClock: () => ['PUT', '/dev/clock', { now: null }],
        setForecast: ({ minima, rain }) => [
          'PUT',
          '/dev/forecast',
          { dailyMinTemperatureC: parseNumbers(minima), dailyRainMm: parseNumbers(rain) },
        ],
        failForecast: () => ['PUT', '/dev/forecast', { isFailing: true }],
        resetForecast: () => ['DELETE', '/dev/forecast', {}],
        runAlerts: () => ['POST', '/dev/jobs/alerts', {}],
        setTier: (fields) => ['PUT', '/dev/tier', fields],
        listPushes: ({ email }) => ['GET', `/dev/pushes?${new URLSearchParams({ email })}`],
        setBilling: (fields) => ['PUT', '/dev/billing', fields],
      };

      function setText(elementId, text) {
        const element = document.getElementById(elementId);
        // Rewriting equal text would clear the user's selection.
        if (element.textContent !== text) element.textContent = text;
      }

      async function showState() {
        const { now, codes, accounts } = await (await fetch('/dev/state')).json();
        setText('now', new Date(now).toLocaleString());
        setText('codes', codes.map(([email, code]) => `${code} for ${email}`).join('\n') || 'None yet.');
        setText('accounts', accounts.map(({ email, description }) => `${email}: ${description}`).join('\n'));
      }

      document.addEventListener('submit', async (event) => {
        event.preventDefault();
        const [method, url, body] = REQUEST_BY_ACTION[event.submitter.value](
          Object.fromEntries(new FormData(event.target)),
        );
        const response = await fetch(url, {
          method,
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(body),
        });
        setText('response', `${method} ${url}: ${response.status}\n${await response.text()}`);
      });

      setInterval(showState, 1000);
      await showState();
    </script>
  </body>
</html>
