{% extends "console/layout.html" %}
{% import "console/macros.html" as console with context %}
{% block title %}{{ t('stations.title') }}{% endblock %}
{% block body_class %}accent-brown{% endblock %}
{% block content %}
{{ ui.page_heading(t('stations.title'), t('stations.subtitle')) }}
{% if stations %}
<ul class="station-grid">
  {% for station in stations %}
  <li>
    <a class="card record-link" href="/console/stations/{{ station.id }}">
      <img src="/media/{{ get_photo_path(station) }}" alt="" loading="lazy">
      <div class="stack tight caption">
        <h2>{{ station['name_' ~ column_suffix] }}</h2>
        <p class="secondary">{{ station['county_' ~ column_suffix] }} · {{ '{:,.0f}'.format(station.altitude_m) }} m</p>
        <div class="row wrap">
          {% if not station.is_published %}{{ console.status_badge(station) }}{% endif %}
          {% if station.panorama_path %}<span class="badge">{{ t('stations.has_panorama') }}</span>{% endif %}
        </div>
      </div>
    </a>
  </li>
  {% endfor %}
</ul>
{% else %}
{{ ui.message_card('station', t('stations.empty_title'), t('stations.empty_text'), heading_level=2) }}
{% endif %}
{% endblock %}
