{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="/static/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{% macro csrf_input() -%}
<input type="hidden" name="csrf_token" value="{{ get_csrf_token(request) }}">
{%- endmacro %}

{% macro notice(text, is_error=false) -%}
<div class="notice accent-{{ 'red' if is_error else 'green' }}" role="{{ 'alert' if is_error else 'status' }}">
  {{ icon('alert' if is_error else 'check') }}<p class="grow">{{ text }}</p>
</div>
{%- endmacro %}

{% macro form_errors(form) -%}
{% for error in form.form_errors %}{{ notice(t(error), is_error=true) }}{% endfor %}
{%- endmacro %}

{# Further keyword arguments become attributes of the control. #}
{% macro form_field(field, hint=none) -%}
<div class="field">
  <label for="{{ field.id }}">{{ t(field.label.text) }}</label>
  {% set has_help = field.errors or hint is not none %}
  {{ field(aria_invalid='true' if field.errors else 'false', aria_describedby=field.id ~ '-help' if has_help else false, **kwargs) }}
  {% if has_help %}
  <div id="{{ field.id }}-help">
    {% if field.errors %}<p class="field-error">{{ t(field.errors[0], min=field.flags.minlength or field.flags.min, max=field.flags.maxlength or field.flags.max) }}</p>{% endif %}
    {% if hint %}<p class="field-hint">{{ hint }}</p>{% endif %}
  </div>
  {% endif %}
</div>
{%- endmacro %}

{% macro code_block(code) -%}
<div class="code-block">
  <pre>{{ code }}</pre>
  <button type="button" class="button plain" data-copy-label="{{ t('common.copy') }}" data-copied-label="{{ t('common.copied') }}">
    {{ icon('copy') }}<span aria-live="polite">{{ t('common.copy') }}</span>
  </button>
</div>
{%- endmacro %}

{% macro confirmation_dialog(id, action, title, text, confirm_label) -%}
<dialog id="{{ id }}" class="card" aria-labelledby="{{ id }}-title">
  <form method="post" action="{{ action }}" class="stack">
    {{ csrf_input() }}
    <h2 id="{{ id }}-title">{{ title }}</h2>
    <p>{{ text }}</p>
    <div class="row wrap actions">
      <button class="button tinted accent-grey" formmethod="dialog">{{ t('common.cancel') }}</button>
      <button class="button accent-red">{{ confirm_label }}</button>
    </div>
  </form>
</dialog>
{%- endmacro %}

{% macro page_heading(title, subtitle) -%}
<div class="page-heading">
  <div class="stack tight">
    <h1>{{ title }}</h1>
    <p class="secondary">{{ subtitle }}</p>
  </div>
  {% if caller is defined %}{{ caller() }}{% endif %}
</div>
{%- endmacro %}

{% macro message_card(icon_name, title, text, heading_level=1) -%}
<div class="card stack message">
  <span class="icon-badge large">{{ icon(icon_name) }}</span>
  <h{{ heading_level }}>{{ title }}</h{{ heading_level }}>
  <p>{{ text }}</p>
  {% if caller is defined %}{{ caller() }}{% endif %}
</div>
{%- endmacro %}

{% macro navigation_link(path, label) -%}
<a href="{{ path }}" {% if request.url.path.startswith(path) %}aria-current="page"{% endif %}>{{ label }}</a>
{%- endmacro %}
