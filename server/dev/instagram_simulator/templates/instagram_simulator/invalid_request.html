{% extends "instagram_simulator/base.html" %}
{% block title %}Invalid request{% endblock %}
{% block content %}
      <h1>This link isn’t valid</h1>
      <p class="note">Go back to Daytake and tap Connect again.</p>
{% endblock %}
