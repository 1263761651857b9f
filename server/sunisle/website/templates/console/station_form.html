{% extends "console/record_form.html" %}
{% block title %}{{ record['name_' ~ column_suffix] }}{% endblock %}
{% block body_class %}accent-brown{% endblock %}

{% block fields %}
<div class="columns">
  <div class="card">{{ console.image_picker(form, 'photo', photo_path, is_removable=record.photo_path) }}</div>
  <div class="card">{{ console.image_picker(form, 'panorama', panorama_path, is_removable=record.panorama_path, hint=t('stations.panorama_hint')) }}</div>
</div>
{% call(suffix, tag) console.language_columns() %}
{{ ui.form_field(form['name_' ~ suffix], lang=tag) }}
{{ ui.form_field(form['county_' ~ suffix], lang=tag) }}
{{ ui.form_field(form['summary_' ~ suffix], lang=tag, rows=3) }}
{{ ui.form_field(form['history_' ~ suffix], hint=t('stations.text_hint'), lang=tag, rows=9) }}
{{ ui.form_field(form['duties_' ~ suffix], lang=tag, rows=7) }}
{% endcall %}
{{ console.entry_list(form.activities, blank_activity) }}
<section class="card stack">
  <h2>{{ t('stations.location') }}</h2>
  <div class="entry-fields">
    {% for field in (form.lat, form.lon, form.altitude_m) %}{{ ui.form_field(field, inputmode='decimal') }}{% endfor %}
    {{ ui.form_field(form.position, hint=t('editor.position_hint')) }}
  </div>
</section>
{% endblock %}
