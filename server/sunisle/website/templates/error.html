{% extends "base.html" %}
{% block title %}{{ t('errors.' ~ code ~ '.title') }}{% endblock %}
{% block body_class %}accent-amber{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
{% call ui.message_card('alert', t('errors.' ~ code ~ '.title'), t('errors.' ~ code ~ '.text')) %}
<a class="button" href="{{ action_path }}">{{ t('errors.' ~ code ~ '.action') }}</a>
{% endcall %}
{% endblock %}
