{% import "macros.html" as ui with context %}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · {{ t('common.brand') }}</title>
  <link rel="icon" href="/static/logo.svg">
  <link rel="stylesheet" href="/static/css/base.css">
  <link rel="stylesheet" href="/static/css/components.css">
  <script type="module" src="/static/js/site.js"></script>
  {% block head %}{% endblock %}
</head>
<body class="{% block body_class %}{% endblock %}">
  <header class="container site-header">
    <a class="brand" href="/"><img src="/static/logo.svg" width="34" height="34" alt="">{{ t('common.brand') }}</a>
    <nav aria-label="{{ t('navigation.label') }}">
      {% block navigation %}
      {{ ui.navigation_link('/docs', t('navigation.reference')) }}
      {{ ui.navigation_link('/keys', t('navigation.keys')) }}
      {% if user and user.is_editor %}{{ ui.navigation_link('/console', t('navigation.console')) }}{% endif %}
      {% endblock %}
      {{ ui.navigation_link('/account', t('navigation.account' if user else 'navigation.log_in')) }}
    </nav>
    {# The result of a POST has no URL, and can hold typed text or a key that is shown once. #}
    {% if request.method == 'GET' %}
    {% set other_language = 'en' if language == 'zh-TW' else 'zh-TW' %}
    <a href="?{{ dict(request.query_params, language=other_language) | urlencode }}" lang="{{ other_language }}">
      {{ ui.icon('globe') }}{{ t('navigation.other_language') }}
    </a>
    {% endif %}
  </header>
  <main>
    {% block main %}
    <div class="container stack {% block width %}{% endblock %}">
      {% set flash_message = pop_flash_message(request) %}
      {% if flash_message %}{{ ui.notice(t(flash_message)) }}{% endif %}
      {% block content %}{% endblock %}
    </div>
    {% endblock %}
  </main>
  <footer class="container site-footer secondary">
    <p>{{ t('common.data_credit') }}</p>
    <p>{{ t('common.independence') }}</p>
  </footer>
</body>
</html>
