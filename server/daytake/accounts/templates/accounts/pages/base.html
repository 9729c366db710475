<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Daytake</title>
    <style>
      :root { color-scheme: light dark; --background: #fff; --text: #000; --link: #c92a14; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #000; --text: #fff; --link: #ff7a5c; }
      }
      body {
        max-width: 40rem; margin: 0 auto; padding: 2rem 1rem;
        background: var(--background); color: var(--text); font: 1rem/1.55 Inter, system-ui, sans-serif;
      }
      header { font-size: 1.25rem; font-weight: 700; }
      header span { color: #e0321b; }
      h1 { font-size: 2rem; font-weight: 800; line-height: 1.2; letter-spacing: -0.025em; }
      h2 { margin: 2rem 0 0.5rem; font-size: 1.25rem; }
      li { margin: 0.375rem 0; }
      a { color: var(--link); }
      footer { display: flex; flex-wrap: wrap; gap: 1.5rem; margin-top: 3rem; }
    </style>
  </head>
  <body>
    <header><span aria-hidden="true">●</span> Daytake</header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <a href="/terms">Terms</a>
      <a href="/privacy">Privacy</a>
      <a href="/delete-account">Delete your account</a>
      <a href="mailto:{{ support_email }}">{{ support_email }}</a>
    </footer>
  </body>
</html>
