{% extends "accounts/pages/base.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<h1>Terms of use</h1>
<p>{{ operator_name }} provides Daytake. By using it, you agree to these terms.</p>

<h2>Your account</h2>
<p>You must be old enough to use Instagram where you live. Anyone who can read your email or use your passkey can sign in as you, so keep both safe.</p>

<h2>Your subscription</h2>
<p>Daytake needs a paid plan, which you buy from the App Store or Google Play. The price and period are shown before you buy. Your plan renews until you cancel it in your store account, at least 24 hours before the period ends. The store handles payments and refunds. Deleting the app or your account doesn’t cancel your plan.</p>
<p>A free trial, where the store offers one, becomes a paid plan unless you cancel before it ends. When your plan ends, posts that you already scheduled still go out unless you stop them, and your takes and drafts are kept.</p>

<h2>Your content</h2>
<p>Your videos and words stay yours. You let us store, transcribe, edit and post them, only to do what you ask in the app. You need the rights to everything you post, and it must follow the law and Instagram’s rules.</p>

<h2>Suggestions and posting</h2>
<p>Prompts, transcripts, cuts and brand checks are made automatically and can be wrong, so review each take before you schedule it. Posting depends on Instagram, which can delay or refuse a post. The Queue shows what happened to each one.</p>

<h2>Fair use</h2>
<p>Don’t use Daytake to harm others, to reach another person’s account or to disrupt the service. We may close an account that does.</p>

<h2>Liability</h2>
<p>Daytake is provided as it is. As far as the law allows, our liability is limited to what you paid in the last 12 months. Nothing here limits your rights as a consumer.</p>

<h2>Leaving</h2>
<p>You can <a href="/delete-account">delete your account</a> at any time.</p>
{% endblock %}
