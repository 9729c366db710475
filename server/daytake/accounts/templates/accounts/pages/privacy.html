{% extends "accounts/pages/base.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<h1>Privacy policy</h1>
<p>{{ operator_name }} is responsible for the data that Daytake keeps. We use it only to run the app for you. We don’t sell it or use it for advertising.</p>

<h2>What we keep</h2>
<ul>
  <li><strong>Account:</strong> your email address, your signed-in devices and the public part of your passkeys. Your IP address is kept briefly to limit abuse.</li>
  <li><strong>Profile:</strong> your name, niche, topics, experience, brand guidelines, time zone and reminder time.</li>
  <li><strong>Activity:</strong> which prompts you see, save, dismiss and record, so that your prompts improve.</li>
  <li><strong>Takes:</strong> transcripts and edits. A take’s audio is sent to be transcribed and is then deleted. Its video stays on your phone until you schedule, save or share it.</li>
  <li><strong>Instagram:</strong> your handle, an encrypted access token and your posts’ status. We read comments on your posts to find questions, without the commenters’ names.</li>
  <li><strong>Subscription:</strong> your plan, its expiry and the store’s purchase identifier. We never see your payment details.</li>
</ul>

<h2>Who else receives it</h2>
<ul>
  <li>Instagram receives the videos and captions that you schedule.</li>
  <li>Apple or Google confirms your purchase.</li>
  <li>Sentry receives crash reports: the error’s type, where in the code it happened, and your phone’s model and system. They contain no email address, text or video.</li>
  <li>News feeds that we search for Hot Takes may receive a topic as a search term, without anything that identifies you.</li>
  <li>Our hosting and email providers process data on our behalf.</li>
</ul>

<h2>Your choices</h2>
<p>We keep your data until you delete it. You can edit your profile, delete takes, disconnect Instagram and <a href="/delete-account">delete your account</a> in the app. For a copy of your data or any other request, write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
{% endblock %}
