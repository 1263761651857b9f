{% extends "console/record_form.html" %}
{% block title %}{{ console.article_title(record) }}{% endblock %}
{% block body_class %}accent-purple{% endblock %}

{% block fields %}
<div class="card">
  {% call console.image_picker(form, 'image', record.image_path, is_removable=record.image_path) %}
  {% if 'id' in form %}{{ ui.form_field(form.id, hint=t('articles.id_hint'), autocomplete='off', autocapitalize='none') }}{% endif %}
  <div class="entry-fields">
    <div class="field">
      <label for="category">{{ t('articles.category') }}</label>
      <select id="category" name="category">
        {% for category in form.category.choices %}
        <option value="{{ category }}" {% if category == form.category.data %}selected{% endif %}>{{ t('articles.categories.' ~ category) }}</option>
        {% endfor %}
      </select>
    </div>
    {{ ui.form_field(form.position, hint=t('editor.position_hint')) }}
  </div>
  {% endcall %}
</div>
{% call(suffix, tag) console.language_columns() %}
{{ ui.form_field(form['title_' ~ suffix], lang=tag) }}
{{ ui.form_field(form['summary_' ~ suffix], lang=tag, rows=3) }}
{{ ui.form_field(form['body_' ~ suffix], hint=t('articles.body_hint'), lang=tag, rows=18) }}
{{ ui.form_field(form['image_alt_' ~ suffix], hint=t('articles.image_alt_hint'), lang=tag, rows=3) }}
{% endcall %}
{% endblock %}

{% block after_form %}
{% if record.id %}
<button class="button plain accent-red delete-record" data-open-dialog="delete-article">{{ ui.icon('trash') }}{{ t('articles.delete') }}</button>
{{ ui.confirmation_dialog('delete-article', '/console/articles/' ~ record.id ~ '/delete', t('articles.delete_title'), t('articles.delete_text'), t('articles.delete')) }}
{% endif %}
{% endblock %}
