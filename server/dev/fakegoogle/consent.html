<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Test sign-in</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #fff;
        --text: #1f1f1f;
        --muted: #56595c;
        --border: #d3d6da;
        --accent: #0b57d0;
        --error: #b3261e;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #131314;
          --text: #e3e3e3;
          --muted: #b0b3b8;
          --border: #444746;
          --accent: #a8c7fa;
          --error: #f2b8b5;
        }
      }
      * {
        box-sizing: border-box;
      }
      body {
        margin: 0;
        background: var(--background);
        color: var(--text);
        font:
          16px/1.35 system-ui,
          sans-serif;
      }
      main {
        max-width: 26rem;
        margin: auto;
        padding: 24px 20px;
      }
      h1 {
        margin: 0 0 4px;
        font-size: 1.5rem;
        font-weight: 500;
      }
      p {
        margin: 0;
        color: var(--muted);
        font-size: 0.875rem;
      }
      fieldset {
        min-width: 0;
        margin: 20px 0 0;
        padding: 0;
        border: 0;
      }
      legend {
        padding: 0 0 4px;
        font-weight: 600;
      }
      small {
        display: block;
        color: var(--muted);
        font-size: 0.8125rem;
      }
      .choice {
        display: flex;
        gap: 14px;
        align-items: center;
        min-height: 54px;
        padding: 6px 0;
        border-bottom: 1px solid var(--border);
        overflow-wrap: anywhere;
      }
      .choice input {
        flex: none;
        width: 22px;
        height: 22px;
        margin: 0;
        accent-color: var(--accent);
      }
      .field {
        display: block;
        margin-top: 12px;
        color: var(--muted);
        font-size: 0.875rem;
      }
      .field input {
        width: 100%;
        min-height: 46px;
        margin-top: 4px;
        padding: 0 12px;
        border: 1px solid var(--muted);
        border-radius: 8px;
        background: none;
        color: var(--text);
        font-size: 1rem;
      }
      #error {
        margin-top: 6px;
        color: var(--error);
      }
      .actions {
        display: flex;
        flex-direction: row-reverse;
        gap: 12px;
        margin-top: 24px;
      }
      button {
        flex: 1;
        min-height: 48px;
        border: 1px solid var(--muted);
        border-radius: 24px;
        background: none;
        color: var(--accent);
        font: inherit;
        font-weight: 600;
      }
      button[value='allow'] {
        border: 0;
        background: var(--accent);
        color: var(--background);
      }
      button:active {
        opacity: 0.7;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Sign in to Daybraid</h1>
      <p>This test page stands in for Google. No real account is used.</p>
      <form method="post">
        <fieldset>
          <legend>Choose an account</legend>
          {{range .Logins}}
          <label class="choice">
            <input type="radio" name="email" value="{{.Email}}" {{if .IsChecked}}checked{{end}} />
            <span>{{.Email}} <small>{{.Name}}</small></span>
          </label>
          {{end}}
          <label class="field">
            Another account's email
            <input
              type="email"
              name="other_email"
              value="{{.OtherEmail}}"
              autocomplete="off"
              aria-invalid="{{if .Error}}true{{else}}false{{end}}"
              aria-describedby="error"
            />
          </label>
          <p id="error" role="alert">{{.Error}}</p>
        </fieldset>
        <fieldset>
          <legend>Select what Daybraid can access</legend>
          {{range .Scopes}}
          <input type="hidden" name="deny" value="{{.URL}}" />
          <label class="choice">
            <input type="checkbox" name="allow" value="{{.URL}}" {{if .IsChecked}}checked{{end}} />
            <span>{{.Label}} <small>{{.Detail}}</small></span>
          </label>
          {{end}}
        </fieldset>
        <div class="actions">
          <button name="action" value="allow">Allow</button>
          <button name="action" value="cancel" formnovalidate>Cancel</button>
        </div>
      </form>
    </main>
  </body>
</html>
