{% import "macros.html" as ui with context %}

{% macro article_title(article) -%}
{{ article['title_' ~ column_suffix] or article.title_zh or article.title_en or article.id or t('articles.new') }}
{%- endmacro %}

{% macro status_badge(record) -%}
<span class="badge accent-{{ 'green' if record.is_published else 'amber' }}">{{ t('editor.published' if record.is_published else 'editor.draft') }}</span>
{%- endmacro %}

{# Calls its caller once for each language, with the column suffix and the language tag. #}
{% macro language_columns() -%}
<div class="columns">
  {% for suffix, tag in (('zh', 'zh-TW'), ('en', 'en')) %}
  <section class="card stack" aria-labelledby="language-{{ suffix }}">
    <h2 id="language-{{ suffix }}">{{ t('editor.languages.' ~ suffix) }}</h2>
    {{ caller(suffix, tag) }}
  </section>
  {% endfor %}
</div>
{%- endmacro %}

{# A caller adds fields above the file input. #}
{% macro image_picker(form, name, preview_path, is_removable, hint='') -%}
{% set megabytes = max_image_bytes // 1024 ** 2 %}
<div class="columns image-picker">
  <img class="image-preview" alt="" {% if preview_path %}src="/media/{{ preview_path }}"{% else %}hidden{% endif %}>
  {% if not preview_path %}<div class="image-preview empty">{{ ui.icon('image') }}</div>{% endif %}
  <div class="stack">
    {% if caller is defined %}{{ caller() }}{% endif %}
    {{ ui.form_field(
      form[name],
      hint=hint ~ t('images.limits', megabytes=megabytes, jpeg_megapixels=max_jpeg_pixels // 1000 ** 2, other_megapixels=max_other_pixels // 1000 ** 2),
      accept='image/jpeg,image/png,image/webp',
      data_max_bytes=max_image_bytes,
      data_too_large_text=t('images.too_many_bytes'),
    ) }}
    {% if is_removable %}
    {% set checkbox = form['remove_' ~ name] %}
    <label class="row checkbox">{{ checkbox() }}{{ t(checkbox.label.text) }}</label>
    {% endif %}
  </div>
</div>
{%- endmacro %}

{% macro entry(entry_form, name) -%}
<div class="stack entry">
  <div class="entry-fields {{ name }}">
    {% for field in entry_form %}{{ ui.form_field(field, rows=3 if field.type == 'TextAreaField' else false) }}{% endfor %}
  </div>
  <button type="button" class="button plain accent-red remove-entry">{{ ui.icon('trash') }}{{ t(name ~ '.remove') }}</button>
</div>
{%- endmacro %}

{% macro entry_list(field_list, blank_form) -%}
{% set name = field_list.name %}
<section class="card stack" aria-labelledby="{{ name }}-title" data-next-index="{{ field_list.last_index + 1 }}">
  <div class="stack tight">
    <h2 id="{{ name }}-title">{{ t(name ~ '.title') }}</h2>
    <p class="secondary">{{ t(name ~ '.subtitle') }}</p>
  </div>
  {% for entry_form in field_list %}{{ entry(entry_form, name) }}{% endfor %}
  <template>{{ entry(blank_form, name) }}</template>
  <button type="button" class="button tinted add-entry">{{ ui.icon('plus') }}{{ t(name ~ '.add') }}</button>
</section>
{%- endmacro %}
