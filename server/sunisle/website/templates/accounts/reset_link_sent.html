{% extends "base.html" %}
{% block title %}{{ t('forgot_password.sent_title') }}{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
{% call ui.message_card('mail', t('forgot_password.sent_title'), t('forgot_password.sent_text', email=email)) %}
<a class="button tinted" href="/account/login">{{ t('login.back') }}</a>
{% endcall %}
{% endblock %}
