{% extends "console/layout.html" %}
{% import "console/macros.html" as console with context %}
{% block head %}{{ super() }}<script type="module" src="/static/js/editor.js"></script>{% endblock %}
{% block content %}
<a class="back-link" href="/console/{{ record.__tablename__ }}">{{ ui.icon('back') }}{{ t(record.__tablename__ ~ '.title') }}</a>
{% call ui.page_heading(self.title(), t('editor.updated', date=format_date(record.updated_at)) if record.updated_at else t('articles.new_subtitle')) %}
{{ console.status_badge(record) }}
{% endcall %}
<form method="post" enctype="multipart/form-data" class="stack" data-editor="{{ 'unsaved' if form.errors else 'saved' }}">
  {{ ui.csrf_input() }}
  {{ form.version(value=version) }}
  {{ ui.form_errors(form) }}
  {% block fields %}{% endblock %}
  {{ console.entry_list(form.sources, blank_source) }}
  {# Enter submits with the first button, which therefore keeps the publication state. #}
  <div class="row save-bar">
    {% if record.is_published %}
    <button class="button" name="is_published" value="true">{{ t('editor.save_changes') }}</button>
    <button class="button tinted" name="is_published" value="false">{{ t('editor.unpublish') }}</button>
    {% else %}
    <button class="button tinted" name="is_published" value="false">{{ t('editor.save_draft') }}</button>
    <button class="button" name="is_published" value="true">{{ t('editor.publish') }}</button>
    {% endif %}
  </div>
</form>
{% block after_form %}{% endblock %}
{% endblock %}
