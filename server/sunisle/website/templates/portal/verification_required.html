{% extends "base.html" %}
{% block title %}{{ t('verification.title') }}{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
{% call ui.message_card('mail', t('verification.title'), t('verification.text', email=user.email)) %}
<form method="post" action="/account/resend-verification">
  {{ ui.csrf_input() }}<button class="button tinted">{{ t('verification.resend') }}</button>
</form>
{% endcall %}
{% endblock %}
