{% extends "base.html" %}
{% block title %}{{ t('navigation.keys') }}{% endblock %}
{% block width %}medium{% endblock %}
{% block head %}<link rel="stylesheet" href="/static/css/portal.css">{% endblock %}
{% block content %}
{{ ui.page_heading(t('navigation.keys'), t('keys.subtitle', limit='{:,}'.format(key_limit))) }}

{% if new_key %}
<section class="card stack new-key accent-green" aria-labelledby="new-key-title">
  <div class="row">
    <span class="icon-badge">{{ ui.icon('check') }}</span>
    <div class="grow">
      <h2 id="new-key-title">{{ t('keys.created_title') }}</h2>
      <p class="secondary">{{ t('keys.created_text') }}</p>
    </div>
  </div>
  {{ ui.code_block(new_key) }}
  <h3>{{ t('keys.try_it') }}</h3>
  {{ ui.code_block("curl --compressed -H 'X-API-Key: " ~ new_key ~ "' '" ~ example_url ~ "'") }}
</section>
{% endif %}

<form method="post" action="/keys" class="card stack" novalidate>
  {{ ui.csrf_input() }}
  {{ ui.form_errors(form) }}
  <div class="key-form">
    {{ ui.form_field(form.name, hint=t('keys.name_hint', max=max_key_count), autocomplete='off') }}
    <button class="button">{{ ui.icon('plus') }}{{ t('keys.create') }}</button>
  </div>
</form>

{% if api_keys %}
<ul class="card list">
  {% for api_key in api_keys %}
  <li class="row">
    <span class="icon-badge">{{ ui.icon('key') }}</span>
    <div class="grow">
      <h3>{{ api_key.name }}</h3>
      <p class="secondary"><code>{{ api_key.prefix }}…</code> · {{ t('keys.created_on', date=format_date(api_key.created_at)) }}</p>
    </div>
    <button class="button plain accent-red" data-open-dialog="revoke-{{ api_key.id }}" aria-label="{{ t('keys.revoke_named', name=api_key.name) }}">{{ t('keys.revoke') }}</button>
    {{ ui.confirmation_dialog('revoke-' ~ api_key.id, '/keys/' ~ api_key.id ~ '/revoke', t('keys.revoke_title', name=api_key.name), t('keys.revoke_text'), t('keys.revoke_confirm')) }}
  </li>
  {% endfor %}
</ul>
{% else %}
{{ ui.message_card('key', t('keys.empty_title'), t('keys.empty_text'), heading_level=2) }}
{% endif %}
{% endblock %}
