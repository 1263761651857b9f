{% extends "base.html" %}
{% block width %}narrow{% endblock %}
{% block content %}
<form method="post" class="card stack" novalidate>
  {{ ui.csrf_input() }}
  <div class="stack tight">
    <h1>{{ self.title() }}</h1>
    <p class="secondary">{% block subtitle %}{% endblock %}</p>
  </div>
  {{ ui.form_errors(form) }}
  {% block fields %}{% endblock %}
  <button class="button">{% block submit_label %}{% endblock %}</button>
</form>
<div class="row wrap form-links">{% block links %}{% endblock %}</div>
{% endblock %}
