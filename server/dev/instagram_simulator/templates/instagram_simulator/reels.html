{% extends "instagram_simulator/base.html" %}
{% block title %}Reels{% endblock %}
{% block style %}
      main { display: flex; flex-wrap: wrap; justify-content: center; gap: 32px 24px; max-width: 1320px; }
      article { width: min(100%, {% if is_single %}358px{% else %}296px{% endif %}); }
      .author { display: flex; align-items: center; gap: 10px; margin-bottom: 10px; }
      .avatar {
        display: grid;
        flex: none;
        place-items: center;
        width: 32px;
        height: 32px;
        border-radius: 50%;
        background: var(--gradient);
        color: #fff;
        font-weight: 700;
      }
      time { margin-left: auto; color: var(--secondary); font-size: 13px; white-space: nowrap; }
      video { display: block; width: 100%; aspect-ratio: 9 / 16; border-radius: 14px; background: #1c1c1e; }
      .caption { margin-top: 10px; overflow-wrap: anywhere; white-space: pre-wrap; }
      footer { width: 100%; text-align: center; }
{% endblock %}
{% block content %}
      {% for reel in reels %}
      <article>
        <div class="author">
          <span class="avatar">{{ reel.username|first|upper }}</span>
          <a href="{{ reel.permalink }}">{{ reel.username }}</a>
          <time>{{ reel.timestamp|date:"j M, H:i" }} UTC</time>
        </div>
        {% if reel.video_url %}
        {# The media fragment shows the cover frame until playback starts. #}
        <video src="{{ reel.video_url }}#t={{ reel.cover_seconds }}" controls playsinline loop preload="metadata" onplay="this.currentTime = 0; this.onplay = null"></video>
        {% endif %}
        <p class="caption" dir="auto">{{ reel.caption }}</p>
      </article>
      {% empty %}
      <div>
        <h1>No Reels yet</h1>
        <p class="note">Schedule a take in Daytake, then make it due with the dev controls.</p>
      </div>
      {% endfor %}
      {% if is_single %}<footer><a href="/dev/instagram/reels">All Reels</a></footer>{% endif %}
{% endblock %}
