<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Instagram simulator</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: light-dark(#fff, #000);
        --surface: light-dark(#f2f2f7, #1c1c1e);
        --border: light-dark(#d1d1d6, #38383a);
        --text: light-dark(#000, #fff);
        --secondary: light-dark(#6c6c72, #a1a1a8);
        --link: light-dark(#3b4ae0, #9da5ff);
        --gradient: linear-gradient(45deg, #f9a03f, #e1306c 55%, #7638fa);
      }
      * { box-sizing: border-box; margin: 0; }
      body {
        background: var(--background);
        color: var(--text);
        font: 15px/1.4 Inter, system-ui, sans-serif;
      }
      header {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 8px;
        padding: 14px 16px;
        border-bottom: 1px solid var(--border);
        font-weight: 700;
      }
      header::before {
        content: "";
        width: 20px;
        height: 20px;
        border-radius: 6px;
        background: var(--gradient);
      }
      main { max-width: 400px; margin: 0 auto; padding: 24px 16px; }
      h1 { font-size: 22px; line-height: 1.25; letter-spacing: -0.4px; text-align: center; }
      a { color: var(--link); font-weight: 600; text-decoration: none; }
      .note { margin-top: 8px; color: var(--secondary); text-align: center; }
      {% block style %}{% endblock %}
    </style>
  </head>
  <body>
    <header>Instagram simulator</header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
