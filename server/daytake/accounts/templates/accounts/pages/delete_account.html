{% extends "accounts/pages/base.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<h1>Delete your account</h1>
<ol>
  <li>Open Daytake and sign in. You don’t need a subscription.</li>
  <li>Go to <strong>Settings</strong> and tap <strong>Delete account</strong>.</li>
  <li>Confirm. This can’t be undone.</li>
</ol>
<p>If you no longer have the app, write to <a href="mailto:{{ support_email }}?subject=Delete%20my%20account">{{ support_email }}</a> from your account’s email address and we will delete it for you.</p>

<h2>What is deleted</h2>
<p>Your profile, topics, guidelines, prompts, takes, uploaded videos, passkeys and Instagram connection, and the drafts on the phone that you delete it from. Scheduled posts don’t go out.</p>

<h2>What isn’t</h2>
<ul>
  <li>Your subscription. Cancel it in the <a href="https://apps.apple.com/account/subscriptions">App Store</a> or <a href="https://play.google.com/store/account/subscriptions">Google Play</a>, or it keeps renewing.</li>
  <li>Posts that are already on Instagram, and videos that you saved to your photos.</li>
  <li>Drafts on your other phones. Deleting the app removes them.</li>
</ul>
{% endblock %}
