{% extends "base.html" %}
{% block title %}{{ t('link_sent.title') }}{% endblock %}
{% block width %}narrow{% endblock %}
{% block content %}
{% call ui.message_card('mail', t('link_sent.title'), t(text_key, email=email)) %}
<a class="button tinted" href="/account/login">{{ t('login.back') }}</a>
{% endcall %}
{% endblock %}
