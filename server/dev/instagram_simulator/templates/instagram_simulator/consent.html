{% extends "instagram_simulator/base.html" %}
{% block title %}Connect Daytake{% endblock %}
{% block style %}
      .app-icon {
        display: grid;
        place-items: center;
        width: 64px;
        height: 64px;
        margin: 0 auto 16px;
        border: 1px solid var(--border);
        border-radius: 16px;
        background: #000;
      }
      .app-icon::before {
        content: "";
        width: 26px;
        height: 26px;
        border-radius: 50%;
        outline: 3px solid #fff;
        outline-offset: 4px;
        background: #e0321b;
      }
      ul { margin: 20px 0 16px; padding: 0 16px; border-radius: 16px; background: var(--surface); }
      li { display: flex; gap: 12px; padding: 12px 0; }
      li + li { border-top: 1px solid var(--border); }
      li::before { content: "✓"; color: var(--link); font-weight: 700; }
      label { color: var(--secondary); font-size: 13px; font-weight: 600; }
      input, button { width: 100%; min-height: 48px; border-radius: 12px; font: inherit; }
      input {
        margin: 4px 0 8px;
        padding: 0 14px;
        border: 1px solid var(--border);
        background: none;
        color: inherit;
        font-size: 16px;
      }
      button {
        margin-top: 8px;
        border: 0;
        background: var(--surface);
        color: inherit;
        font-weight: 600;
        cursor: pointer;
      }
      button:active { opacity: 0.7; }
      button[value="allow"] { background: #3b4ae0; color: #fff; }
      fieldset { margin-top: 24px; padding: 0; border: 0; border-top: 1px solid var(--border); }
      legend { margin: 0 auto; padding: 0 10px; color: var(--secondary); font-size: 13px; }
      fieldset button { min-height: 44px; margin-top: 0; background: none; color: var(--link); }
{% endblock %}
{% block content %}
      <div class="app-icon"></div>
      <h1>Daytake is asking for access</h1>
      <p class="note">Nothing here reaches the real Instagram.</p>
      <ul>
        <li>See your username and posts</li>
        <li>Publish Reels that you schedule</li>
        <li>Read the comments on your posts</li>
      </ul>
      <form method="post">
        <label for="username">Username</label>
        <input id="username" name="username" value="{{ username }}" maxlength="30" autocapitalize="none" autocomplete="off" />
        <button name="decision" value="allow">Allow</button>
        <button name="decision" value="deny">Cancel</button>
        <fieldset>
          <legend>Simulate a problem</legend>
          <button name="decision" value="missing_permissions">Allow without publishing</button>
          <button name="decision" value="personal_account">Use a personal account</button>
        </fieldset>
      </form>
{% endblock %}
