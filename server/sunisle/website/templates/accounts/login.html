{% extends "accounts/form_page.html" %}
{% block title %}{{ t('login.title') }}{% endblock %}
{% block subtitle %}{{ t('login.subtitle') }}{% endblock %}
{% block fields %}
{{ ui.form_field(form.email, autocomplete='username') }}
{{ ui.form_field(form.password, autocomplete='current-password') }}
{% endblock %}
{% block submit_label %}{{ t('login.title') }}{% endblock %}
{% block links %}
<a class="button plain" href="/account/register">{{ t('register.title') }}</a>
<a class="button plain" href="/account/forgot-password">{{ t('login.forgot_password') }}</a>
{% endblock %}
