{% extends "console/layout.html" %}
{% block title %}{{ t('feeds.title') }}{% endblock %}
{% block content %}
{% set accents = {'overdue': 'red', 'failing': 'amber', 'current': 'green'} %}
{% call ui.page_heading(t('feeds.title'), t('feeds.subtitle')) %}
<a class="button tinted" href="/console/feeds">{{ t('feeds.refresh') }}</a>
{% endcall %}
<dl class="statistics">
  {% for state, feeds in feeds_by_state.items() %}
  <div class="card accent-{{ accents[state] if feeds else 'grey' }}">
    <dt class="secondary">{{ t('feeds.states.' ~ state) }}</dt>
    <dd>{{ feeds | length }}</dd>
  </div>
  {% endfor %}
</dl>
<ul class="card list">
  {% for state, feeds in feeds_by_state.items() %}
  {% for feed in feeds %}
  <li class="feed accent-{{ accents[state] }}">
    <div class="row">
      <span class="icon-badge">{{ ui.icon('feed' if state == 'current' else 'alert') }}</span>
      <div class="grow">
        <h2>{{ get_feed_name(feed, language) }}</h2>
        <p class="secondary">
          <code>{{ feed.id }}</code> ·
          {% if feed.age_seconds is none %}
          {{ t('feeds.never') }}
          {% else %}
          {{ t('feeds.age', age=format_age(feed.age_seconds)) }} · {{ t('feeds.records', count=feed.record_count) }}
          {% if feed.skipped_count %}· {{ t('feeds.skipped', count=feed.skipped_count) }}{% endif %}
          {% endif %}
        </p>
      </div>
      <span class="badge">{{ t('feeds.states.' ~ state) }}</span>
    </div>
    {% if feed.last_error %}<p class="feed-error">{{ t('feeds.last_error') }} <code>{{ feed.last_error }}</code></p>{% endif %}
  </li>
  {% endfor %}
  {% endfor %}
</ul>
{% endblock %}
